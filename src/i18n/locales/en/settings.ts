export const settings = {
  title: 'Settings',
  drawing: 'Drawing',
  leftHanded: 'Left-handed tool bar',
  leftHandedHint: 'Moves the tools away from your drawing hand.',
  stylusOnly: 'Draw with a stylus only',
  stylusOnlyHint: 'Fingers and palms make no marks. Two fingers still zoom.',
  pressure: 'Stylus pressure',
  pressureHint: 'How hard you usually press.',
  pressureFeels: { light: 'Light', normal: 'Normal', firm: 'Firm' },
  proActive: 'Pro is active. Thank you!',
  proInactive: 'Already bought Pro? Restore it here.',
  about: 'About',
  version: (name: string, version: string): string => `${name} ${version}`,
  privacy:
    'No ads, accounts or analytics. Nothing leaves this device but a purchase receipt, which goes only to the store.',
  backup:
    'Your animations are kept only on this device and are left out of cloud backups. Export the ones you want to keep before you remove the app.',
};
