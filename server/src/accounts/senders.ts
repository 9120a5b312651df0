import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { UserRow } from '../db/tables';
import { digest } from './digest';
import type { Sender } from './throttles';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;
const FORWARDING_HEADER = /forwarded|^via$|-(real|client|connecting)-ip$/;

/** 18 bits: enough to know a network address again, and too few to tell which it was. */
export function senderTag({ ip }: FastifyRequest, { uid }: UserRow): string {
  return digest(uid + normalizeIP(ip)).slice(0, 3);
}

/** One IPv6 network counts as one sender. It is trusted if the user last signed in from there. */
export function senderOf(request: FastifyRequest, user?: UserRow): Sender {
  return {
    id: normalizeIP(request.ip),
    isTrusted: user !== undefined && user.last_sender === senderTag(request, user),
  };
}

/** A proxy on this machine connects from here too, and gives itself away by its headers. */
export function isFromOwnMachine({ socket, headers }: FastifyRequest): boolean {
  const { remoteAddress = '', localAddress } = socket;
  const isLocal = LOOPBACK.test(remoteAddress) || remoteAddress === localAddress;
  return isLocal && !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
}
