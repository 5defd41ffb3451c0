import { boolean, object } from 'yup';
import { id, text } from '../fields.js';

export const COMMENT_MAX_LENGTH = 500;

export const newComment = object({
    venueId: id().required(),
    text: text(1, COMMENT_MAX_LENGTH).required().label('Comment'),
});

export const commentVisibility = object({ hidden: boolean().required() });
