export interface ReasonPreset {
  label: string;
  /** What the preset writes into the reason field. */
  text: string;
}

/** Written to the author, so each says what to change. */
export const REJECTION_PRESETS: readonly ReasonPreset[] = [
  {
    label: 'Wrong spot',
    text: 'The pin doesn’t seem to be where this happened. Please move it to the right spot.',
  },
  {
    label: 'Private place',
    text: 'This is a private or sensitive place. Please choose a public spot nearby.',
  },
  {
    label: 'Personal details',
    text: 'This reveals personal details about someone. Please remove them.',
  },
  {
    label: 'Rights unclear',
    text: 'Please share only media that you made or have permission to use.',
  },
  {
    label: 'Hard to see or hear',
    text: 'This is hard to see or hear. Please add a clearer version.',
  },
  {
    label: 'Not a memory',
    text: 'This doesn’t read as a memory. Please tell us what happened here.',
  },
  { label: 'Offensive', text: 'This could hurt or offend others. Please remove that part.' },
];

export const REPORT_PRESETS: readonly ReasonPreset[] = [
  'Private or sensitive place',
  'Personal details',
  'Offensive or hurtful',
  'Wrong or unsafe spot',
  'Shared without permission',
  'Spam',
].map((label) => ({ label, text: label }));

export function findSelectedPreset(
  reason: string,
  presets: readonly ReasonPreset[],
): ReasonPreset | undefined {
  return presets.find(({ text }) => reason.includes(text));
}

/** Puts `preset` into `reason` in place of the selected one, keeping whatever the user typed. */
export function applyPreset(
  reason: string,
  preset: ReasonPreset,
  presets: readonly ReasonPreset[],
): string {
  const selectedPreset = findSelectedPreset(reason, presets);
  if (selectedPreset) return reason.replace(selectedPreset.text, preset.text);
  return `${preset.text}\n${reason.trim()}`.trim();
}
