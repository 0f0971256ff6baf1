import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/models/content';

/** A view's last non-empty size, null before its first layout, and the view's `onLayout`. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  };
  return [size, handleLayout] as const;
}
