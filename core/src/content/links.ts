const either = (...patterns: RegExp[]): string => patterns.map(({ source }) => source).join('|');
const inTurn = (...patterns: RegExp[]): string => patterns.map(({ source }) => source).join('');

/** What is a link or code already, and is left alone. The bounds keep a long line quick to search. */
const SETTLED = either(
  /\[[^\][]{0,300}\](?:\([^)]{0,2000}\)|\[[^\][]{0,100}\])/,
  /`[^`]*`/,
  /\b(?:https?:\/\/|mailto:)\S+/,
  /<tel:[^\s<>]*>/,
  /[\w.+-]{1,64}@\S+/,
);

/** Without `www.`, only the commonest endings count, as a space is often missing after a full stop. */
const WEB_ADDRESS = inTurn(
  /(?:\b|(?=[À-ÿ]))(?:[Ww]{3}(?:\.[\wÀ-ÿ-]{1,63}){2,8}|(?:[\wÀ-ÿ-]{1,63}\.){1,8}(?:com|org|net|info|eu|de|ch|uk))(?![.-]?[\wÀ-ÿ])/,
  /(?:[/?#](?:[^\s<>()[\]|*]*[\w/=#-])?)?/,
);

const NUMBER = inTurn(
  /(?:\+\d{1,3}[ .-]?)?(?:\(\d{1,5}\) ?)?/,
  /(?:\d{2,5} ?[/–-] ?(?=\d))?\d+/,
  // Further groups, but not the opening hours that may follow.
  /(?:(?:[.-]| (?!\d\d?(?:[:.–]\d|\/7|(?:-\d\d?)? ?(?:h|hours|am|pm|Uhr)\b)))\d+)*/,
);

const CANDIDATE = new RegExp(`${SETTLED}|(${WEB_ADDRESS})|(${NUMBER})`, 'g');
const TYPED_PHONE_LINK = /\]\(tel:((?:[^()]|\(\d*\)){1,40})\)/gi;
const PHONE_LABEL =
  /\b(?:(?:tele)?phone|telefon|tel|mobile?|hotline|helpline|extension|ext)(?: number| no)?\W{0,6}$/i;
const CALL = /\b(?:call|dial|ring)(?: us)?(?: on| at)?\W{0,4}$/i;
const OTHER_LABEL = /(?:\bfax\W{0,6}|\b[A-Z]{2}\d\d [A-Z\d ]*|[a-z\d_][/-]?)$/i;
const DIALLED = /^[+0(]|^\d{3}-\d{3}-\d{4}$/;
const DATE_OR_HOURS =
  /^\d\d?([./-])\d\d?\1\d{4}\b|^\d\d?\.\d\d[ -]|^\d\d\.\d\d\.\d\d[ -]|^[0-2]\d[0-5]\d ?[–-] ?[0-2]\d[0-5]\d$/;

/** `+49 (0)30 12-34` is dialled as `+49301234`. */
function dialled(number: string): string {
  return number.replace(/^\s*(\+\d+\W?)\(0\)/, '$1').replace(/[\s()/.–-]/g, '');
}

/** A number counts if it is called a phone number, or else is long and begins like one. */
function isPhoneNumber(number: string, textBefore: string): boolean {
  const digits = number.replace(/\D/g, '').length;
  if (digits > 15 || DATE_OR_HOURS.test(number)) return false;
  if (PHONE_LABEL.test(textBefore) || CALL.test(textBefore))
    return digits >= 3 && !/^\d\d? ?[/–.-] ?\d\d?$/.test(number);
  return digits >= 7 && DIALLED.test(number) && !OTHER_LABEL.test(textBefore);
}

/** Makes Markdown links of the phone numbers in a line, and of web addresses that lack their `https://`. */
export function withLinks(line: string): string {
  return line
    .replace(/(\d)[\u00a0\u2009\u202f](?=\d)/g, '$1 ')
    .replace(TYPED_PHONE_LINK, (_, number: string) => `](tel:${dialled(number)})`)
    .replace(/\]\(www\./gi, '](https://www.')
    .replace(
      CANDIDATE,
      (found, address: string | undefined, number: string | undefined, at: number, text: string) => {
        if (address) return `[${address}](https://${address})`;
        const isPhone = number && isPhoneNumber(number, text.slice(Math.max(0, at - 30), at));
        return isPhone ? `[${number}](tel:${dialled(number)})` : found;
      },
    );
}
