import { prefixLines, wrapSelection } from '@city-plans/rules/posts/markup.js';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import { useRef } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import TextField from '../TextField';

const TOOLS = [
    { label: 'Bold', icon: Bold, apply: (text, at) => wrapSelection(text, at, '**', '**', 'bold') },
    { label: 'Italic', icon: Italic, apply: (text, at) => wrapSelection(text, at, '_', '_', 'italic') },
    { label: 'Heading', icon: Heading, apply: (text, at) => prefixLines(text, at, '## ') },
    { label: 'List', icon: List, apply: (text, at) => prefixLines(text, at, '- ') },
    { label: 'Link', icon: Link, apply: (text, at) => wrapSelection(text, at, '[', '](https://)', 'link') },
];

/** A Markdown text box under a toolbar that marks up whatever is selected. */
export default function MarkupField({ label, value, onChange, error, hint }) {
    const input = useRef(null);
    const selection = useRef(null);

    function handleTool({ apply }) {
        const changed = apply(value, selection.current ?? { start: value.length, end: value.length });
        selection.current = null;
        onChange(changed);
        input.current?.focus();
    }

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <View role="toolbar" aria-label="Formatting" style={layout.wrap}>
                {TOOLS.map((tool) => (
                    <IconButton key={tool.label} icon={tool.icon} label={tool.label} onPress={() => handleTool(tool)} />
                ))}
            </View>
            <TextField
                ref={input}
                label={label}
                hideLabel
                multiline
                rows={6}
                value={value}
                onChangeText={onChange}
                onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
            />
        </FieldFrame>
    );
}
