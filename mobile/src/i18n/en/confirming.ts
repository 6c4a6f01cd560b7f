export default {
  teacher: { yes: 'Confirmed', no: 'Not confirmed' },
  confirm: {
    label: 'Confirm teacher',
    message:
      'Confirm {{email}} only if you know this teacher. They and their students can then store any amount, and get the name recordings and notes that are for confirmed classes.',
  },
  undo: {
    label: 'Undo confirmation',
    message:
      'The quotas for new teachers hold again for {{email}} and their students, and they lose the name recordings and notes that are for confirmed classes. None of their work is deleted.',
  },
  mark: 'Unconfirmed class',
  filter: { label: 'Unconfirmed classes', show: 'Show', setAside: 'Set aside' },
};
