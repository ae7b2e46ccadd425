export const messages = {
  familyScam:
    "Hi Mum, this is my new number. I have a bill due and can't talk now. Can you send £480 today?",
  deliveryScam:
    'Royal Mail: your parcel is on hold. Pay the £1.45 fee within 24 hours at https://royalmail.com.parcel-fees.example/pay',
  blackmail: 'Pay me £200 or I send these photos to all your followers.',
  shortenedLink: 'Thought you might like this bit.ly/3xmpl',
  appointment: 'Your dental appointment is on Tuesday 14 May at 9:20. Reply C to confirm.',
  invoiceEmail: `Hi Jo,

I hope you had a good break and that the new kitchen is everything you hoped for. The team enjoyed working on it, and we have put the photos on the wall of the workshop.

I have attached the last invoice for the worktops and the fitting. Please note that our bank details have changed since we last wrote. I am on site all week and can't take calls, so email is best if you have any questions.

Best wishes,
Martin`,
};
