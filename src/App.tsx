import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { convertVolume } from '@domain/units';

export function App(): ReactElement {
  return <Text>{convertVolume('1', 'gal', 'oz').toFixed()}</Text>;
}
