import { formatDistance } from '@city-plans/rules/geo.js';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useBanner } from '../../context/BannerContext';
import { useDirections } from '../../hooks/useMap';
import { findPosition } from '../../services/location';
import { openInMapsApp } from '../../services/mapsApp';
import { layout } from '../../styles';
import Button from '../Button';
import IconDisc from '../IconDisc';
import ListRow from '../ListRow';
import Panel from '../Panel';
import QueryState from '../QueryState';
import Text from '../Text';
import LocationHelp from './LocationHelp';

export default function Directions({ place }) {
    const { showBanner } = useBanner();
    const [fix, setFix] = useState({ isBusy: true });

    const locate = useCallback(async (ask) => {
        setFix({ isBusy: true });
        const { position, status } = await findPosition({ ask });
        setFix({ position, status: ask ? status : null });
    }, []);

    useEffect(() => {
        locate(false);
    }, [locate]);

    async function handleOpen() {
        if (!(await openInMapsApp(place))) showBanner({ title: "This device can't open a map.", tone: 'error' });
    }

    const where = [place.address, place.area].filter(Boolean);
    return (
        <>
            {where.length > 0 && <ListRow icon={MapPin} title={where[0]} subtitle={where[1]} divider={false} />}
            <LocationHelp status={fix.status} />
            {fix.position ? (
                <Estimate venueId={place.id} position={fix.position} />
            ) : (
                <Button
                    variant="secondary"
                    icon={LocateFixed}
                    title="How far is it?"
                    busy={fix.isBusy}
                    onPress={() => locate(true)}
                />
            )}
            <Button title="Open in maps app" onPress={handleOpen} />
        </>
    );
}

const formatWalk = (minutes) => (minutes < 60 ? `${minutes} min` : `${Math.round(minutes / 30) / 2} h`);

function Estimate({ venueId, position }) {
    return (
        <QueryState query={useDirections(venueId, position)} compact>
            {({ distanceKm, heading, headingDegrees, walkMinutes, note }) => (
                <Panel>
                    <View style={layout.between}>
                        <View style={layout.fill}>
                            <Text variant="heading">{`${formatDistance(distanceKm)} ${heading}`}</Text>
                            <Text color="secondary">
                                {walkMinutes ? `About ${formatWalk(walkMinutes)} on foot` : 'Too far to walk'}
                            </Text>
                        </View>
                        <View style={{ transform: [{ rotate: `${headingDegrees}deg` }] }}>
                            <IconDisc icon={Navigation2} size={48} />
                        </View>
                    </View>
                    <Text variant="caption">{note}</Text>
                </Panel>
            )}
        </QueryState>
    );
}
