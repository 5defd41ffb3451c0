export function useRecordView(_targetId) {}

export function recordTap(_targetId) {}
