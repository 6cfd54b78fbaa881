/**
 * Something the user asked for that cannot be done, and that changed nothing.
 * `code` is the key of its message in constants/strings, and `values` fill that message.
 */
export class Refusal extends Error {
    constructor(code, values = {}) {
        super(code);
        this.name = 'Refusal';
        this.code = code;
        this.values = values;
    }
}
