export type LinkProvider =
  | 'youtube'
  | 'tiktok'
  | 'instagram'
  | 'vimeo'
  | 'facebook'
  | 'bilibili'
  | 'douyin'
  | 'dropbox'
  | 'googleDrive';

interface ProviderInfo {
  id: LinkProvider;
  siteName: string;
  domains: string[];
  /** Query parameters that identify the person who shared the link. */
  trackingParameters: string[];
}

const PROVIDERS: ProviderInfo[] = [
  {
    id: 'youtube',
    siteName: 'YouTube',
    domains: ['youtube.com', 'youtu.be', 'youtube-nocookie.com'],
    trackingParameters: ['si', 'is', 'feature', 'pp'],
  },
  {
    id: 'tiktok',
    siteName: 'TikTok',
    domains: ['tiktok.com'],
    trackingParameters: [
      '_r',
      '_t',
      'is_from_webapp',
      'sender_device',
      'web_id',
    ],
  },
  {
    id: 'instagram',
    siteName: 'Instagram',
    domains: ['instagram.com', 'instagr.am'],
    trackingParameters: ['igsh', 'igshid'],
  },
  {
    id: 'vimeo',
    siteName: 'Vimeo',
    domains: ['vimeo.com'],
    trackingParameters: ['share', 'fl', 'fe'],
  },
  {
    id: 'facebook',
    siteName: 'Facebook',
    domains: ['facebook.com', 'fb.watch'],
    trackingParameters: ['mibextid'],
  },
  {
    id: 'bilibili',
    siteName: 'Bilibili',
    domains: ['bilibili.com', 'b23.tv'],
    trackingParameters: ['share_source', 'spm_id_from', 'vd_source'],
  },
  {
    id: 'douyin',
    siteName: 'Douyin',
    domains: ['douyin.com'],
    trackingParameters: [],
  },
  {
    id: 'dropbox',
    siteName: 'Dropbox',
    domains: ['dropbox.com'],
    trackingParameters: [],
  },
  {
    id: 'googleDrive',
    siteName: 'Google Drive',
    domains: ['drive.google.com'],
    trackingParameters: ['usp'],
  },
];

export function findProvider(hostname: string): ProviderInfo | undefined {
  return PROVIDERS.find(({domains}) =>
    domains.some(
      domain => hostname === domain || hostname.endsWith(`.${domain}`),
    ),
  );
}

export function isTrackingParameter(name: string, hostname: string): boolean {
  return (
    name.startsWith('utm_') ||
    name === 'fbclid' ||
    Boolean(findProvider(hostname)?.trackingParameters.includes(name))
  );
}
