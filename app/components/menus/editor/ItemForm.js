import { menuItemForm } from '@city-plans/rules/menus/schemas.js';
import { moneyToText, parseMoney } from '@city-plans/rules/money.js';
import { useMemo } from 'react';
import { DIET_OPTIONS } from '../../../constants/diets';
import ActionBar from '../../ActionBar';
import ChoiceField from '../../ChoiceField';
import Form from '../../Form';
import FormField from '../../FormField';
import PhotoField from '../../media/PhotoField';
import Screen from '../../Screen';
import SubmitButton from '../../SubmitButton';
import SwitchRow from '../../SwitchRow';
import AllergensField from './AllergensField';
import PricesField, { BLANK_PRICE } from './PricesField';

const NEW_ITEM = { name: '', prices: [], diets: [], allergens: null, soldOut: false };

function toValues({ name, description, prices, photo, diets, allergens, soldOut }, sectionId, currency) {
    const typed = prices.map(({ label, priceMinor }) => ({
        label: label ?? '',
        price: moneyToText(priceMinor, currency),
    }));
    return {
        name,
        description: description ?? '',
        prices: typed.length > 0 ? typed : [BLANK_PRICE],
        photos: photo ? [photo] : [],
        diets,
        allergens,
        soldOut,
        sectionId,
    };
}

function toItem({ prices, photos, ...values }, currency) {
    const amounts = prices.map(({ label, price }) => ({ label, priceMinor: parseMoney(price, currency) }));
    return { ...values, prices: amounts.filter(({ priceMinor }) => priceMinor !== null), photoId: photos[0]?.id };
}

/** The screen for a new item, or for `item`. `onSave` gets the item as the API takes it, with its `sectionId`. */
export default function ItemForm({ menu, sectionId, item, onSave, right, guard }) {
    const { currency } = menu;
    const schema = useMemo(() => menuItemForm(currency), [currency]);
    const sections = menu.sections.map(({ id, name }) => ({ value: id, label: name ?? 'No heading' }));
    const footer = (
        <ActionBar>
            <SubmitButton title="Save item" />
        </ActionBar>
    );

    return (
        <Form
            initialValues={toValues(item ?? NEW_ITEM, sectionId, currency)}
            schema={schema}
            guard={guard}
            onSubmit={(values) => onSave(toItem(values, currency))}
        >
            <Screen title={item ? 'Edit item' : 'New item'} subtitle={menu.name} right={right} footer={footer}>
                <FormField name="name" label="Name" />
                <FormField name="description" label="Description" placeholder="Optional" multiline />
                <PricesField currency={currency} />
                <FormField name="diets" label="Suits" as={ChoiceField} options={DIET_OPTIONS} multiple />
                <FormField name="allergens" as={AllergensField} />
                <FormField name="photos" label="Photo" as={PhotoField} max={1} />
                {sections.length > 1 && (
                    <FormField name="sectionId" label="Section" as={ChoiceField} options={sections} />
                )}
                <FormField name="soldOut" label="Sold out" as={SwitchRow} />
            </Screen>
        </Form>
    );
}
