export const mediaName = ({ type }, index) => `${type === 'video' ? 'video' : 'photo'} ${index + 1}`;
