import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { IconName } from '@/components/common';
import type { AimInstruction } from '@/models/sighting';

import { GuidanceRow } from './GuidanceRow';

interface InstructionContent {
  name: AimInstruction;
  icon: IconName;
  title: string;
  detail?: string;
}

const INSTRUCTIONS: InstructionContent[] = [
  { name: 'unknown', icon: 'compass-outline', title: 'Finding north…' },
  { name: 'turnLeft', icon: 'arrow-back', title: 'Turn left' },
  { name: 'turnRight', icon: 'arrow-forward', title: 'Turn right' },
  { name: 'turnAround', icon: 'sync', title: 'Turn around' },
  { name: 'holdStill', icon: 'scan', title: 'Hold still' },
  {
    name: 'lookAway',
    icon: 'checkmark',
    title: 'You found it',
    detail: 'Tap it to open again',
  },
];

interface InstructionRowsProps {
  instruction: SharedValue<AimInstruction>;
  targetDescription: string | undefined;
}

function InstructionRow({
  content: { name, icon, title, detail },
  instruction,
  targetDescription,
}: InstructionRowsProps & { content: InstructionContent }) {
  const animatedStyle = useAnimatedStyle(() => ({
    display: instruction.get() === name ? 'flex' : 'none',
  }));
  return (
    <Animated.View style={animatedStyle}>
      <GuidanceRow
        icon={icon}
        title={title}
        detail={detail ?? targetDescription}
        detailLineCount={detail ? 2 : 1}
      />
    </Animated.View>
  );
}

/** Mounts every instruction and displays the current one, so that a change needs no React render. */
export function InstructionRows(props: InstructionRowsProps) {
  return INSTRUCTIONS.map((content) => (
    <InstructionRow key={content.name} content={content} {...props} />
  ));
}
