import type { NavigationProp, ParamListBase } from '@react-navigation/native';

/** Resolves once the screen is in front. A tapped reminder may have covered it. */
export async function whenInFront(
  navigation: Pick<NavigationProp<ParamListBase>, 'isFocused' | 'addListener'>,
): Promise<void> {
  if (!navigation.isFocused())
    await new Promise((resolve) => navigation.addListener('focus', resolve));
}
