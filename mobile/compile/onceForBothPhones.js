const { createHash } = require('node:crypto');

/** Babel's preset writes the phone's name into code only where it finds one of these. */
const ASKS_WHICH_PHONE = /Platform|EXPO_OS|use dom/;
const PHONES = ['ios', 'android'];

const waiting = new Map();

/**
 * Most files compile to the same code for iOS and Android, so the second phone to ask for one in a
 * process gets the first one's result. `inputs` is all else that the result depends on.
 */
function onceForBothPhones({ platform, source, inputs }, compile) {
  if (!PHONES.includes(platform) || ASKS_WHICH_PHONE.test(source)) return compile();
  const key = createHash('sha256').update(JSON.stringify(inputs)).update(source).digest('hex');
  const result = waiting.get(key);
  if (result) waiting.delete(key);
  else waiting.set(key, compile());
  return result ?? waiting.get(key);
}

module.exports = { onceForBothPhones };
