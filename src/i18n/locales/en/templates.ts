export const templates = {
  title: 'Templates',
  names: {
    'bouncing-ball': 'Bouncing ball',
    'stickman-wave': 'Stickman wave',
    'walking-blob': 'Walking blob',
    'blinking-eye': 'Blinking eye',
  },
  lessons: {
    'bouncing-ball': 'Squash and stretch',
    'stickman-wave': 'Ease in and out',
    'walking-blob': 'A walk that loops',
    'blinking-eye': 'Holds and quick moves',
  },
};
