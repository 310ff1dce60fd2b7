export const tr = {
  title: 'Kaynaklar hakkında',
  subtitle: 'Kitaplar, yöntem ve lisanslar',
  introduction:
    'Manam’daki tabirler, çeviriler ve açıklamalar, aşağıdaki kaynaklardan yola çıkılarak bir yapay zekâ dil modeli tarafından yazılmıştır. Bir âlimin ya da dili ana dili olarak konuşan birinin incelemesinden geçmemiştir; hata içerebilir. Kur’an metni ile duanın Arapçası ise kaynaklarından aktarılmıştır.',
  opensBrowser: 'Tarayıcıda açılır',
  sections: {
    mushaf: 'Mushaf',
    dreamBooks: 'Tabir kitapları',
    sunnah: 'Namaz ve sünnet',
    fontsAndIcons: 'Yazı tipleri ve simgeler',
  },
  topics: {
    method: {
      title: 'Yöntem',
      text: 'Allah lafzını sayarak bir satır bulmayı İbn Tâvûs anlatır; o, bulunan satırın anlamına bakar (Fethu’l-Ebvâb, s. 278–279). Harf tabloları ise İran ve Osmanlı mushaflarında görülen ayrı bir gelenektir. Manam ikisini sade bir biçimde birleştirir.',
    },
    letterTable: {
      title: 'Harf tablosu',
      text: 'Tablo Kur’an’ın bir parçası değildir ve hakkında bilinen sahih bir hadis yoktur. Manam, popüler sitelerde dolaşan Arapça bir tabloyu özetler; bu tablonun ne zaman ve kim tarafından yazıldığı bilinmez. İfadeleri olumlu, orta ve olumsuz diye ayıran, yapay zekâ modelidir. Tablolar birbirini tutmaz: Farsça bir tablo 28 harfin 19’unda aynı sonucu verir; zel, ze ve dad harflerinde ise tersini söyler.',
    },
    scholars: {
      title: 'Âlimler görüş ayrılığındadır',
      text: 'Birçok Şiî âlim, düşünüp istişare ettikten sonra bir karar için Kur’an’ı açmayı caiz görür. Birçok Sünnî âlim ise bunu hoş görmez ya da yasaklar ve istihare namazını tavsiye eder. Bu uygulama hiçbir âlimin ya da dinî kurumun onayını taşımaz.',
    },
    edition: {
      title: 'Baskı',
      text: 'Sayfa ve satırlar, Medine Mushafı’nın hicrî 1405 baskısına göredir. Başka baskılarda satırlar farklı yerlerde biter; bu yüzden elinizdeki mushafta başka bir harf çıkabilir.',
    },
    quranText: {
      title: 'Metin',
      text: 'Kur’an metni, Creative Commons Atıf 3.0 lisansıyla Tanzil Projesi’nden alınmıştır.',
    },
    layout: {
      title: 'Sayfa düzeni',
      text: 'Sayfa düzeni, Waqf General Public License 2.0 lisansıyla Tarek Eldeeb’in quran-madina-html 1.0.1 çalışmasından alınmıştır.',
    },
    changes: {
      title: 'Yapılan değişiklikler',
      text: 'Âyetlerin Tanzil metniyle örtüşmesi için üç düzeltme yapıldı: yalnızca satırı uzatan keşideler kaldırıldı; 254. sayfada bir kelime 7. satırdan 6. satıra alındı ve 37. âyetin eksik durak işareti eklendi; 95. ve 97. sûrelerin besmelelerindeki şedde yerine kondu. Ekranda âyet numaraları Arapça rakamlarla, cezim de mushaftaki biçimiyle gösterilir.',
    },
    nabulsi: {
      title: 'Nablusî',
      text: 'Abdülganî en-Nablusî’nin (ö. hicrî 1143) Ta‘tîrü’l-Enâm fî Ta‘bîri’l-Menâm adlı eseri. Sayfa numaraları Beyrut’taki Dârü’l-Fikr’in tek ciltlik baskısına göredir.',
    },
    ibnSirin: {
      title: 'İbn Sîrîn’e nispet edilen kitap',
      text: 'Müntehabü’l-Kelâm fî Tefsîri’l-Ahlâm, İbn Sîrîn’in adını taşısa da ondan sonra derlenmiştir: daha sonra yaşamış İbn Kuteybe ve Ebû Saîd el-Vâiz’den alıntılar içerir. Sonuçlardaki “İbn Sîrîn” bu kitabı gösterir; sözler ona ait olmayabilir. Sayfa numaraları Mustafa el-Bâbî el-Halebî’nin iki ciltlik baskısına göredir.',
    },
    meanings: {
      title: 'Tabirler bir seçkidir',
      text: 'Her tabir, gösterilen sayfanın yapay zekâ modelince yazılmış kısa bir özetidir. Kitaplarda çok daha fazla yorum vardır. Ölüm ya da ağır hastalık haberi veren, eşi veya akrabayı suçlayan; köleler, mezhepler, milletler ya da cinsellikle ilgili yorumlar alınmamıştır. Günümüze ait bir şey klasik karşılığına göre tabir edilir ve bu karşılık belirtilir.',
    },
    corpus: {
      title: 'Dijital metinler',
      text: 'İki kitap da Creative Commons Atıf-GayriTicari-AynıLisanslaPaylaş 4.0 lisanslı OpenITI derleminden (Nigst, Romanov, Savant, Seydi ve Verkinderen) okunmuştur. Bu metinlerde dizgi hataları vardır.',
    },
    prayer: {
      title: 'İstihare namazı',
      text: 'İki rekât namaz ve dua Sahîh-i Buhârî 1166’ya, tavsiye edilen sûreler Nevevî’nin el-Ezkâr’ına, abdest ise Mâide sûresinin 6. âyeti ile Buhârî 164’e dayanır. İstihare mubah işler için ve istişareyle birlikte yapılır (İbn Hacer, Fethu’l-Bârî; Âl-i İmrân sûresi, 159).',
    },
    sleep: {
      title: 'Rüya vaat edilmez',
      text: 'Hadiste rüyadan söz edilmez. Namazın ardından uykuya yatmak sonradan yerleşmiş bir âdettir (İbn Âbidîn, Reddü’l-Muhtâr). Manam, gördüğünüz rüyadan konunuz hakkında bir hüküm çıkarmaz.',
    },
    etiquette: {
      title: 'Rüya âdâbı',
      text: 'Kötü bir rüyadan sonra yapılacaklar Sahîh-i Buhârî 7044 ile Sahîh-i Müslim 2262 ve 2263’ten alınmıştır.',
    },
    licences: {
      title: 'Lisanslar',
      text: 'Yazı tipleri SIL Open Font License 1.1, Ionicons simgeleri ise MIT lisansıyla kullanılır.',
    },
  },
};
