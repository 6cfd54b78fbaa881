// The browser reads the URL some time after the click.
const URL_LIFETIME_MS = 60000;

/** Downloads a file. */
export async function deliverFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
