import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '#src/services/services-context.js';

/** Asks the server again whenever the query's screen is uncovered, or the app or the network returns to it. */
export function useFresh(query) {
  const navigation = useNavigation();
  const { lifecycle, network } = useServices();
  const { isUninitialized, refetch } = query;

  useEffect(() => {
    if (isUninitialized) return;

    const renew = (isBack) => isBack && navigation.isFocused() && refetch();
    const subscriptions = [
      navigation.addListener('focus', renew),
      lifecycle.subscribe(renew),
      network.subscribe(renew),
    ];

    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isUninitialized, lifecycle, navigation, network, refetch]);

  return query;
}
