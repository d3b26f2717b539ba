import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { createApiClient } from '@/api/client';
import { useServices } from '@/services/ServicesContext';

import { SharedPage } from './page/SharedPage';

/** A link that opens in the app or on the dev server. In production a browser gets `share/`. */
export function SharedPageScreen(): ReactNode {
  const { token, key } = useLocalSearchParams<{ token: string; key?: string }>();
  const { http } = useServices();
  const [position, setPosition] = useState(0);
  return (
    <SharedPage
      api={createApiClient(http)}
      token={token}
      keyParameter={key}
      position={position}
      onChangePosition={setPosition}
    />
  );
}
