/** The works' own spelling, the same in every interface language. */
export const FONT_AND_ICON_CREDITS = [
  { name: 'Amiri', copyright: '© 2010–2022 The Amiri Project Authors' },
  { name: 'Amiri Quran', copyright: '© 2010–2022 The Amiri Quran Project Authors' },
  { name: 'Cormorant Garamond', copyright: '© 2015 The Cormorant Project Authors' },
  { name: 'Inter', copyright: '© 2020 The Inter Project Authors' },
  { name: 'Noto Sans Arabic', copyright: '© 2022 The Noto Project Authors' },
  { name: 'Ionicons', copyright: '© 2015–present Ionic' },
];

export interface ExternalLink {
  label: string;
  url: string;
}

export const LINKS = {
  tanzil: [
    { label: 'tanzil.net', url: 'https://tanzil.net' },
    { label: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/' },
  ],
  layout: [
    { label: 'quran-madina-html', url: 'https://github.com/tarekeldeeb/quran-madina-html' },
    { label: 'Waqf 2.0', url: 'https://github.com/ojuba-org/waqf/tree/master/2.0' },
  ],
  corpus: [
    { label: 'OpenITI', url: 'https://github.com/OpenITI' },
    { label: 'CC BY-NC-SA 4.0', url: 'https://creativecommons.org/licenses/by-nc-sa/4.0/' },
  ],
  fontsAndIcons: [
    { label: 'SIL OFL 1.1', url: 'https://openfontlicense.org' },
    { label: 'MIT', url: 'https://github.com/ionic-team/ionicons/blob/main/LICENSE' },
  ],
} satisfies Record<string, ExternalLink[]>;
