import { BIO_MAX, profileForm } from '@city-plans/rules/accounts/schemas.js';
import { FIELDS } from '../components/accounts/fields';
import ActionBar from '../components/ActionBar';
import CityField from '../components/city/CityField';
import Form from '../components/Form';
import FormField from '../components/FormField';
import PhotoField from '../components/media/PhotoField';
import MemberScreen from '../components/MemberScreen';
import Screen from '../components/Screen';
import SubmitButton from '../components/SubmitButton';
import { useUpdateProfile } from '../hooks/useAccount';

const TITLE = 'Edit profile';
// Stands for the photo that the profile has now, whose upload the app does not know.
const PRESENT_PHOTO = 'present';

function toValues({ displayName, handle, bio, city, avatarUrl }) {
    const photos = avatarUrl ? [{ id: PRESENT_PHOTO, type: 'photo', url: avatarUrl, thumbUrl: avatarUrl }] : [];
    return { displayName, handle, bio, city, photos };
}

export default function EditProfileScreen({ navigation }) {
    const update = useUpdateProfile();

    async function handleSubmit({ photos: [photo], ...changes }) {
        await update.mutateAsync(photo?.id === PRESENT_PHOTO ? changes : { ...changes, avatarId: photo?.id ?? null });
        navigation.goBack();
    }

    const footer = (
        <ActionBar>
            <SubmitButton title="Save" />
        </ActionBar>
    );

    return (
        <MemberScreen title={TITLE}>
            {(user) => (
                <Form initialValues={toValues(user)} schema={profileForm} onSubmit={handleSubmit}>
                    <Screen title={TITLE} footer={footer}>
                        <FormField name="photos" label="Photo" as={PhotoField} max={1} />
                        <FormField {...FIELDS.name} />
                        <FormField
                            name="handle"
                            label="Handle"
                            hint="Friends find you by this or by your name."
                            autoCapitalize="none"
                            autoCorrect={false}
                        />
                        <FormField
                            name="bio"
                            label="Bio"
                            multiline
                            maxLength={BIO_MAX}
                            hint={`Up to ${BIO_MAX} characters.`}
                        />
                        <FormField name="city" label="Home city" as={CityField} />
                    </Screen>
                </Form>
            )}
        </MemberScreen>
    );
}
