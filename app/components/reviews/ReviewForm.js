import { REVIEW_MAX_LENGTH, REVIEW_MAX_PHOTOS, reviewContent } from '@city-plans/rules/reviews/schemas.js';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useBanner } from '../../context/BannerContext';
import { useConfirm } from '../../context/DialogContext';
import { DISCARD_QUESTION } from '../../hooks/useDiscardGuard';
import { ownReviewOf, useSendReview } from '../../hooks/useReviews';
import { layout } from '../../styles';
import ActionBar from '../ActionBar';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import PhotoField from '../media/PhotoField';
import Screen from '../Screen';
import SubmitButton from '../SubmitButton';
import Text from '../Text';
import StarPicker from './StarPicker';

const PROMPTS = {
    restaurant: 'What did you order? How were the service and the bill?',
    bar: 'What did you drink? What is the mood like, and when is best?',
    cafe: 'How was the coffee? Is it a place to stay a while?',
    culture: 'What did you see? How long should someone allow?',
    outdoors: 'When did you go? What should someone look for, or bring?',
    nightlife: 'How were the music, the crowd and the door?',
};

const valuesOf = (review) => ({ stars: review?.stars ?? null, text: review?.text ?? '', photos: review?.photos ?? [] });

/** Writes or edits the viewer's review. Leaving asks nothing, because `draft` keeps whatever was entered. */
export default function ReviewForm({ place, draft, firstStars }) {
    const navigation = useNavigation();
    const { showBanner } = useBanner();
    const send = useSendReview(place.id);
    const [posted] = useState(() => ownReviewOf(place));
    const initialValues = { ...valuesOf(posted), ...draft.restored, ...(firstStars && { stars: firstStars }) };

    async function handleSubmit(values) {
        await send.mutateAsync(values);
        await draft.clear();
        showBanner({ title: posted ? 'Review updated' : 'Review posted', tone: 'success' });
        navigation.goBack();
    }

    const footer = (
        <ActionBar>
            <SubmitButton title={posted ? 'Save review' : 'Post review'} />
        </ActionBar>
    );

    return (
        <Form initialValues={initialValues} schema={reviewContent} onSubmit={handleSubmit} guard={false}>
            {({ values }) => (
                <Screen title={posted ? 'Edit your review' : 'Write a review'} subtitle={place.name} footer={footer}>
                    <FormField name="stars" as={StarPicker} label="How was it?" />
                    <FormField
                        name="text"
                        label="Your review"
                        placeholder={PROMPTS[place.category]}
                        hint={`${values.text.length} of ${REVIEW_MAX_LENGTH} characters`}
                        multiline
                        numberOfLines={6}
                        maxLength={REVIEW_MAX_LENGTH}
                    />
                    <FormField
                        name="photos"
                        as={PhotoField}
                        label={`Photos (up to ${REVIEW_MAX_PHOTOS})`}
                        max={REVIEW_MAX_PHOTOS}
                    />
                    <Text variant="caption">Reviews are public and carry your name, even on a private account.</Text>
                    <DraftLine draft={draft} posted={posted} />
                </Screen>
            )}
        </Form>
    );
}

/** Keeps the draft in step with the form, and says so. */
function DraftLine({ draft, posted }) {
    const { values, resetForm } = useFormikContext();
    const confirm = useConfirm();
    const hasChanges = JSON.stringify(values) !== JSON.stringify(valuesOf(posted));

    useEffect(() => {
        if (hasChanges) draft.keep(values);
        else draft.clear();
    }, [draft, hasChanges, values]);

    async function handleDiscard() {
        if (await confirm(DISCARD_QUESTION)) resetForm({ values: valuesOf(posted) });
    }

    if (!hasChanges) return null;
    return (
        <View style={layout.between}>
            <Text variant="caption" style={layout.shrink}>
                Your draft is kept until you send it.
            </Text>
            <Button variant="link" title="Discard draft" onPress={handleDiscard} />
        </View>
    );
}
