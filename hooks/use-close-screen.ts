import { useNavigation } from '@react-navigation/native';
import { use } from 'react';

import { DetailPaneContext } from '@/contexts/detail-pane';

/** Goes back or, in the detail pane of a tablet, clears the selection. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const pane = use(DetailPaneContext);
  return pane?.close ?? (() => navigation.goBack());
}
