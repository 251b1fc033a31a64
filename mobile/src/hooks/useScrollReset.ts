import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** `scrollToTop` moves the scroll view that holds `scrollRef`, without animation. */
export function useScrollReset(): [
  scrollRef: RefObject<ScrollView | null>,
  scrollToTop: () => void,
] {
  const scrollRef = useRef<ScrollView>(null);
  return [scrollRef, () => scrollRef.current?.scrollTo({ y: 0, animated: false })];
}
