export default {
    job: {
        save: 'Save file',
        progress: 'Progress',
        done: '{{name}} is ready',
        retry: 'Retry',
    },
};
