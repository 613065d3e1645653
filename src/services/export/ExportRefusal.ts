/** An export that cannot be made as asked. Its message is written for the user. */
export class ExportRefusal extends Error {}
