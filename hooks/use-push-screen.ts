import { StackActions, useNavigation } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

/** Opens a screen on top of one of the same name, where `navigate` would reuse that one. */
export function usePushScreen(): <Name extends keyof Routes>(
  name: Name,
  params: Routes[Name],
) => void {
  const navigation = useNavigation();
  return (name, params) => navigation.dispatch(StackActions.push(name, params));
}
