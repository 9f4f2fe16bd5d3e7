import { usePreventRemove } from "expo-router/react-navigation";

interface RemovalGuardProps {
  readonly isActive: boolean;
  readonly onBlock: () => void;
}

/**
 * While `isActive`, leaving the screen calls `onBlock` instead. It is a component because
 * `usePreventRemove` re-renders its caller each time a guard turns on or off.
 */
export function RemovalGuard({ isActive, onBlock }: RemovalGuardProps): null {
  usePreventRemove(isActive, onBlock);
  return null;
}
