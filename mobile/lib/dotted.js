/** The parts that are present, on one line with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
