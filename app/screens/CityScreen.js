import CityChooser from '../components/city/CityChooser';
import Screen from '../components/Screen';

export default function CityScreen({ navigation }) {
    return (
        <Screen title="Choose a city">
            <CityChooser onChosen={() => navigation.isFocused() && navigation.goBack()} />
        </Screen>
    );
}
