// One end of the conversation between the app and the page. Both ends run this same code.
//
// A WebView passes only strings, and a long one stalls the thread that copies it. So a message is
// JSON, cut into chunks that each start with a one-letter mark, and the next chunk waits until the
// last one is acknowledged.
import { oneAtATime } from "../../utils/async.js";

export const CHUNK_LENGTH = 512 * 1024;

const MORE = "+";
const LAST = ".";
const ACKNOWLEDGED = "!";

const isHighSurrogate = (code) => code >= 0xd800 && code <= 0xdbff;

/** Half of a surrogate pair would not survive the native side's conversion to UTF-8. */
function chunkEnd(text, start) {
  const end = start + CHUNK_LENGTH;
  return isHighSurrogate(text.charCodeAt(end - 1)) ? end - 1 : end;
}

function packError(error) {
  const { name, message = String(error), code, details, expected } = error ?? {};
  return expected ? { message, code, details, expected } : { name, message };
}

const unpackError = ({ message, ...rest }) => Object.assign(new Error(message), rest);

/**
 * `send(text)` carries a string to the other end, which hands it to its `receive`. What one end
 * gives to `ask`, the other gets in `answer`, whose result or error comes back.
 */
export function createPeer({ send, answer }) {
  const inTurn = oneAtATime();
  const waiting = new Map();
  let lastId = 0;
  let received = "";
  let onAcknowledged;

  const post = (message) =>
    inTurn(async () => {
      const text = JSON.stringify(message);
      let start = 0;
      while (text.length - start > CHUNK_LENGTH) {
        const chunk = text.slice(start, chunkEnd(text, start));
        await new Promise((resolve) => {
          onAcknowledged = resolve;
          send(MORE + chunk);
        });
        start += chunk.length;
      }
      send(LAST + text.slice(start));
    });

  async function reply({ id, question }) {
    try {
      await post({ id, result: await answer(question) });
    } catch (error) {
      await post({ id, error: packError(error) });
    }
  }

  function settle({ id, result, error }) {
    const asker = waiting.get(id);
    waiting.delete(id);
    if (error) asker?.reject(unpackError(error));
    else asker?.resolve(result);
  }

  return {
    ask: (question) =>
      new Promise((resolve, reject) => {
        waiting.set(++lastId, { resolve, reject });
        post({ id: lastId, question }).catch(reject);
      }),

    receive(text) {
      if (text === ACKNOWLEDGED) {
        onAcknowledged?.();
      } else if (text[0] === MORE) {
        received += text.slice(1);
        send(ACKNOWLEDGED);
      } else if (text[0] === LAST) {
        const whole = received + text.slice(1);
        received = "";
        const message = JSON.parse(whole);
        if (message.question) reply(message);
        else settle(message);
      }
    },
  };
}
