import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `action` while this screen is on show. The latest to have had one set gets it. */
export function useBackAction(action: (() => void) | undefined): void {
  const latest = useRef(action);
  useEffect(() => {
    latest.current = action;
  });
  const wanted = action !== undefined && Platform.OS === 'android';
  useFocusEffect(
    useCallback(() => {
      if (!wanted) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current?.();
        return true;
      });
      return () => listener.remove();
    }, [wanted]),
  );
}
