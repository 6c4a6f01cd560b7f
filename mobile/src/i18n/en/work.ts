export default {
  sending: 'Sending…',
  reading: 'Reading…',
  checking: 'Checking…',
  saving: 'Saving…',
  cancelling: 'Cancelling…',
  share: '{{doing}} {{percent}}%',
};
