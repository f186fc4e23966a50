export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    /** Rejects when the mail is not accepted. Call it from a job, so that it is retried. */
    sendMail(mail: Mail): Promise<void>;
}
