import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label, value, onChangeText, ...props }) {
    const clear = (
        <IconButton icon={X} label="Clear" variant="plain" color="secondary" onPress={() => onChangeText('')} />
    );
    return (
        <TextField
            label={label}
            hideLabel
            placeholder={label}
            icon={Search}
            value={value}
            onChangeText={onChangeText}
            right={value ? clear : null}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={80}
            {...props}
        />
    );
}
