import { router } from 'expo-router';

/** A button's props. The text goes whole and unchanged, since only then may it be long. */
export const ingredientSearch = ({ activeIngredient }) => ({
  label: 'Search by this ingredient',
  icon: 'magnify',
  onPress: () => router.dismissTo({ pathname: '/search', params: { q: activeIngredient } }),
});
