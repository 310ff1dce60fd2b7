export const az = {
  title: 'Mənbələr haqqında',
  subtitle: 'Kitablar, üsul və lisenziyalar',
  introduction:
    'Manamdakı yozumları, tərcümələri və izahları aşağıdakı mənbələr əsasında süni intellekt dil modeli yazıb. Onları nə din alimi, nə də dilin daşıyıcısı yoxlayıb, ona görə də səhvlər ola bilər. Quran mətni və duanın ərəbcəsi isə birbaşa mənbələrindən götürülüb.',
  opensBrowser: 'Brauzerdə açılır',
  sections: {
    mushaf: 'Müshəf',
    dreamBooks: 'Yuxu kitabları',
    sunnah: 'Namaz və sünnə',
    fontsAndIcons: 'Şriftlər və ikonlar',
  },
  topics: {
    method: {
      title: 'Üsul',
      text: 'Allahın adını sayaraq sətir tapmağı İbn Tavus təsvir edir; o, həmin sətrin mənasına baxır (“Fəthül-əbvab”, səh. 278–279). Hərf cədvəlləri isə İran və Osmanlı Quran nüsxələrində rast gəlinən ayrıca ənənədir. Manam bu ikisini sadə şəkildə birləşdirir.',
    },
    letterTable: {
      title: 'Hərf cədvəli',
      text: 'Cədvəl Quranın hissəsi deyil və onun barəsində səhih hədis məlum deyil. Manam məşhur saytlarda yayılmış ərəbcə bir cədvəlin xülasəsini verir; onun nə vaxt və kim tərəfindən yazıldığı bəlli deyil. İfadələri “xeyirli”, “orta” və “məsləhət deyil” qruplarına süni intellekt modeli bölüb. Cədvəllər üst-üstə düşmür: farsca bir cədvəl 28 hərfdən 19-da eyni nəticəni verir, zəl, zə və dad hərflərində isə əksini deyir.',
    },
    scholars: {
      title: 'Alimlərin rəyi fərqlidir',
      text: 'Bir çox şiə alimi düşünüb məsləhətləşdikdən sonra qərar üçün Quranı açmağa icazə verir. Bir çox sünni alimi isə bunu bəyənmir və ya qadağan edir, əvəzində istixarə namazını tövsiyə edir. Bu tətbiqi heç bir alim və ya dini qurum təsdiq etməyib.',
    },
    edition: {
      title: 'Nəşr',
      text: 'Səhifə və sətirlər Mədinə Müshəfinin hicri 1405-ci il çapına uyğundur. Başqa çaplarda sətirlər ayrı yerdə bitir, buna görə sizdəki nüsxədə başqa hərf çıxa bilər.',
    },
    quranText: {
      title: 'Mətn',
      text: 'Quran mətni Creative Commons Attribution 3.0 lisenziyası ilə Tanzil layihəsindən götürülüb.',
    },
    layout: {
      title: 'Səhifə tərtibatı',
      text: 'Tərtibat Waqf General Public License 2.0 lisenziyası ilə Tarek Eldeebin quran-madina-html 1.0.1 layihəsindən götürülüb.',
    },
    changes: {
      title: 'Nələr dəyişdirilib',
      text: 'Ayələr Tanzil mətni ilə eyni olsun deyə üç düzəliş edilib: yalnız sətri uzadan xətlər çıxarılıb; 254-cü səhifədə bir söz 7-ci sətirdən 6-cı sətrə keçirilib və 37-ci ayənin çatışmayan işarəsi əlavə olunub; 95-ci və 97-ci surələrin bismillahında təşdid bərpa edilib. Ekranda ayə nömrələri ərəb yazısının rəqəmləri ilə, sükun isə müshəfdəki şəklində göstərilir.',
    },
    nabulsi: {
      title: 'Nablusi',
      text: 'Əbdülqəni ən-Nablusinin (vəfatı: hicri 1143) “Tətirül-ənam fi təbiril-mənam” əsəri. Səhifələr Beyrutdakı “Darül-fikr” nəşriyyatının bircildlik nəşrinə görə verilir.',
    },
    ibnSirin: {
      title: 'İbn Sirinə aid edilən kitab',
      text: '“Müntəxəbül-kəlam fi təfsiril-əhlam” İbn Sirinin adını daşısa da, ondan sonra tərtib olunub: kitabda daha sonra yaşamış İbn Qüteybədən və Əbu Səid əl-Vaizdən sitatlar var. Nəticələrdəki “İbn Sirin” bu kitabı bildirir; sözlər onun özünə aid olmaya bilər. Səhifələr Mustafa əl-Babi əl-Hələbinin ikicildlik nəşrinə görə verilir.',
    },
    meanings: {
      title: 'Yozumlar seçmədir',
      text: 'Hər yozum göstərilən səhifənin qısa məzmunudur və onu süni intellekt modeli yazıb. Kitablarda yozum qat-qat çoxdur. Ölüm və ya ağır xəstəlik xəbəri verən, həyat yoldaşını və ya qohumu günahlandıran, habelə qullara, məzhəblərə, xalqlara və cinsi münasibətə aid yozumlar daxil edilməyib. Müasir anlayış klassik qarşılığına görə yozulur və həmin qarşılıq göstərilir.',
    },
    corpus: {
      title: 'Rəqəmsal mətnlər',
      text: 'Hər iki kitab Creative Commons Attribution-NonCommercial-ShareAlike 4.0 lisenziyalı OpenITI korpusundan (Nigst, Romanov, Savant, Seydi və Verkinderen) oxunub. Bu mətnlərdə yığım səhvləri var.',
    },
    prayer: {
      title: 'İstixarə namazı',
      text: 'İki rükət namaz və dua “Səhih əl-Buxari”dən (1166), tövsiyə olunan surələr Nəvəvinin “əl-Əzkar” əsərindən götürülüb. Dəstəmaz Maidə surəsinin 6-cı ayəsinə və Buxariyə (164) əsaslanır. İstixarə mübah işlər üçündür və məsləhətləşmə ilə yanaşı edilir (İbn Həcər, “Fəthül-bari”; Ali-İmran surəsi, 159).',
    },
    sleep: {
      title: 'Yuxu vəd olunmur',
      text: 'Hədisdə yuxudan danışılmır. Namazdan sonra yatmaq sonralar yaranmış adətdir (İbn Abidin, “Rəddül-muhtar”). Manam gördüyünüz yuxudan məsələniz barədə hökm çıxarmır.',
    },
    etiquette: {
      title: 'Yuxu ilə bağlı ədəblər',
      text: 'Pis yuxudan sonra nə etmək lazım olduğu “Səhih əl-Buxari”dən (7044) və “Səhih Müslim”dən (2262, 2263) götürülüb.',
    },
    licences: {
      title: 'Lisenziyalar',
      text: 'Şriftlər SIL Open Font License 1.1, Ionicons ikonları isə MIT lisenziyası ilə işlədilir.',
    },
  },
};
