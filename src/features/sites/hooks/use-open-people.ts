import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a site's People, from inside or outside that site. */
export function useOpenPeople(): (siteId: string) => void {
  const navigation = useNavigation();

  return (siteId) =>
    navigation.dispatch(
      StackActions.popTo('SiteHome', { siteId, screen: 'Access', params: { segment: 'people' } }),
    );
}
