export const moveEditor = {suggestedName: 'Move from {{date}}'} as const;
