import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';

/** Whether text can be drawn. On a phone, text drawn before its font has loaded keeps the fallback. */
export function useFontsSettled() {
    const [areLoaded, error] = useFonts({ Montserrat_600SemiBold, Montserrat_700Bold });
    return areLoaded || error !== null;
}
