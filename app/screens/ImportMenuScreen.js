import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import ActionBar from '../components/ActionBar';
import OwnedVenue from '../components/business/OwnedVenue';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ImportPreview from '../components/menus/import/ImportPreview';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useBanner } from '../context/BannerContext';
import { pickDocument } from '../services/documents';

const LIMITS = `CSV, TSV or XLSX, up to ${MENU_LIMITS.fileBytes / 2 ** 20} MB and ${MENU_LIMITS.items.toLocaleString('en')} rows.`;

export default function ImportMenuScreen({ navigation, route }) {
    const { venueId } = route.params;
    return (
        <OwnedVenue venueId={venueId} title="Import a menu">
            {() => <MenuImport navigation={navigation} venueId={venueId} />}
        </OwnedVenue>
    );
}

function MenuImport({ navigation, venueId }) {
    const { showBanner, showError } = useBanner();
    const [file, setFile] = useState(null);

    async function handlePick() {
        // Any type: phones disagree on what a CSV file's is, and would grey some out.
        const picked = await pickDocument().catch(showError);
        if (picked?.size > MENU_LIMITS.fileBytes)
            showBanner({ title: 'That file is too large', body: LIMITS, tone: 'error' });
        else if (picked) setFile(picked);
    }

    if (file) {
        const handleSaved = (menuId) => navigation.replace('EditMenu', { venueId, menuId });
        return (
            <ImportPreview
                key={file.uri}
                venueId={venueId}
                file={file}
                onPickAgain={handlePick}
                onSaved={handleSaved}
            />
        );
    }

    const footer = (
        <ActionBar>
            <Button title="Choose a file" onPress={handlePick} />
        </ActionBar>
    );
    return (
        <Screen title="Import a menu" footer={footer}>
            <EmptyState
                icon={FileSpreadsheet}
                title="Use the spreadsheet you have"
                message="One row for each item, with its name and price. Sections, sizes, diets and allergens are read too. You check it all before anything is saved."
            >
                <Text variant="caption" center>
                    {LIMITS}
                </Text>
            </EmptyState>
        </Screen>
    );
}
