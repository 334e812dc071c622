import { createServer, request as send } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { listen, LOOPBACK, PORTS } from '../../scripts/local/ports';
import { killFunctions } from './kill-functions';

/** What can be done with one request. */
function exchangeOf(port, { url: path, method, headers }, body, response) {
  const ask = () =>
    new Promise((resolve, reject) =>
      send({ host: LOOPBACK, port, path, method, headers }, resolve).on('error', reject).end(body),
    );
  const answerWith = (answer) =>
    pipeline(answer, response.writeHead(answer.statusCode, answer.headers));
  return {
    pass: () => ask().then(answerWith),
    sendUnanswered: (afterMs = 0) => setTimeout(afterMs).then(ask).then(buffer),
    // A browser repeats a request whose connection merely closes, and the app would not notice.
    fail: () => response.writeHead(502).end(),
  };
}

/** Each fault, with the share of requests that meet it. */
const FAULTS = {
  'requests dropped': [0.05, ({ fail }) => [fail()]],
  'answers dropped': [0.05, ({ sendUnanswered, fail }) => [sendUnanswered().then(fail)]],
  'requests delayed': [0.05, ({ pass }, luck) => [setTimeout(600 * luck).then(pass)]],
  'requests that arrived after the app gave up': [
    0.03,
    ({ sendUnanswered, fail }, luck) => [fail(), sendUnanswered(3000 * luck)],
  ],
  'requests repeated': [
    0.1,
    ({ pass, sendUnanswered }, luck) => [pass(), sendUnanswered(3000 * luck ** 4)],
  ],
  'requests that may kill the functions': [
    0.004,
    ({ pass }, luck) => [pass(), setTimeout(40 * luck).then(killFunctions)],
  ],
};

export const NETWORK_FAULTS = Object.keys(FAULTS);

/** Puts faulty proxies before Firestore and the functions, until the process ends. */
export async function startFaultyNetwork(chance: () => number, count: (fault: string) => void) {
  const underWay = [];

  async function proxyTo(port) {
    async function relay(request, response) {
      const exchange = exchangeOf(port, request, await buffer(request), response);
      let draw = ['POST', 'PUT'].includes(request.method) ? chance() : 1;
      const fault = NETWORK_FAULTS.find((name) => (draw -= FAULTS[name][0]) < 0);
      if (!fault) return exchange.pass();
      count(fault);
      const acts = FAULTS[fault][1](exchange, chance());
      underWay.push(...acts);
      return Promise.all(acts);
    }
    const server = createServer((request, response) =>
      relay(request, response).catch(() => response.destroy()),
    );
    await listen(server.unref(), 0);
    return server.address().port;
  }

  const { auth, firestore, functions } = PORTS.test.emulators;
  return {
    appPorts: [auth, await proxyTo(firestore), await proxyTo(functions)].join(','),
    untilQuiet: () => Promise.allSettled(underWay),
  };
}
