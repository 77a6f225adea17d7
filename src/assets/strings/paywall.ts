export const paywall = {
  title: 'Eightbook Pro',
  headline: {
    general: 'Get the whole studio',
    moves: 'The free plan holds {{moves}} moves',
    routines: 'The free plan holds {{routines}} routines',
    slowPlayback: 'Slow it down with Pro',
    cues: 'Flash cues with Pro',
    insights: 'See your insights with Pro',
    themes: 'Get every theme with Pro',
    export: 'Share and print with Pro',
  },
  benefits: {
    unlimited: 'Unlimited moves and routines',
    slowPlayback: 'Slow down, then build up to full speed',
    cues: 'Cues that flash on the count',
    export: 'Class PDFs, CV export and sharing',
    insights: 'Heart-rate zones and monthly insights',
    themes: 'Three more themes',
  },
  plans: {monthly: 'Monthly', annual: 'Annual'},
  price: {monthly: '{{price}} a month', annual: '{{price}} a year'},
  startTrial: 'Start {{days}}-day free trial',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  outcome: {
    subscribed: 'Eightbook Pro is on',
    none: 'No subscription was found for this store account',
    pending:
      'Your purchase is waiting for approval. Pro starts once it goes through.',
    refused:
      "The store didn't accept the purchase. You are still on the free plan.",
    unavailable: "The store can't be reached. Try again later.",
  },
} as const;
