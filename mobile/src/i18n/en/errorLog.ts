export default {
  share: 'Share the error log',
  hint: 'Helps to find out what went wrong. It holds no names, notes or places.',
  empty: 'No errors have been logged.',
};
