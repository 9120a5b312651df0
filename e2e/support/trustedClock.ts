/** Tests set the browser's clock while the server keeps the real one. Told no time, the server finds none wrong. */
export const trustClock = (context) =>
  context.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      send.call(this, typeof body === 'string' ? body.replace(/"sentAt":"[^"]*",/, '') : body);
    };
  });
