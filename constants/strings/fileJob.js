// What Export and Render both say while they make a file.

export default {
    save: 'Save file',
    share: 'Share',
    saveToFolder: 'Save to folder',
    progress: 'Progress',
    done: '{{name}} is ready',
    retry: 'Retry',
};
