import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every pushed screen. */
export function useReturnHome() {
  const navigation = useNavigation();
  return useCallback(() => navigation.dispatch(StackActions.popToTop()), [navigation]);
}
