import { useNavigation } from '@react-navigation/native';
import type { Day } from '@/domain/records';
import { pickDay } from '@/state/view/pickedDay';

export function useOpenDay(): (day: Day) => void {
  const { navigate } = useNavigation();
  return (day) => {
    pickDay('dayDetail', day);
    navigate('DayDetail');
  };
}
