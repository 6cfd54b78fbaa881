// A project's files are never rewritten in place, so one folder can mix versions, and each file is
// upgraded as it is read. To change the format, add an item here. For each kind of file that
// changes, it turns the value of the last version into that of the next.
const MIGRATIONS = [
    {
        manifest: (manifest) => ({ ...manifest, savedAt: manifest.details.updatedAt }),
        step: ({ colours, ...step }) =>
            step.type === 'edit' ? { ...step, newColours: colours, recordPages: [] } : step,
        // Taken to be up to date.
        thumbnail: () => ({ updatedAt: Infinity }),
    },
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export const upgrade = (kind, value, version) =>
    MIGRATIONS.slice(version - 1).reduce((older, to) => to[kind]?.(older) ?? older, value);
