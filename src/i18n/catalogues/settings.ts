import { defineCatalogue } from '../defineCatalogue';

export const settings = defineCatalogue({
  en: {
    language: { title: 'Language', restart: 'Switching to or from Arabic restarts the app. Your drafts are kept.' },
    reminder: {
      section: 'Reminder',
      title: 'Morning reminder',
      hint: 'Write your dream before it fades',
      time: 'Reminder time',
      daily: 'Every day at {{time}}',
      denied: 'Notifications are off for Manam. Allow them in your phone’s settings, then turn the reminder on again.',
      openSystemSettings: 'Open phone settings',
      exactAlarm: 'If the reminder comes late, allow “Alarms & reminders” for Manam in your phone’s settings.',
    },
    notification: { title: 'Did you have a dream?', body: 'Write it down while you still remember it.' },
    privacy: {
      section: 'Your data',
      title: 'Only on this phone',
      message:
        'Manam has no account and no ads. It sends nothing you write anywhere, and keeps your journal out of cloud backups.',
      warning: 'If you uninstall the app or lose this phone, your journal is lost and cannot be recovered.',
    },
    deleteAll: {
      title: 'Delete all data',
      hint: 'Journal, drafts and settings',
      question: 'Delete all data?',
      warning:
        'Every dream, istikhara, note and draft will be erased, along with your settings and reminder. This cannot be undone.',
      confirmWord: 'DELETE',
      inputLabel: 'Type “{{word}}” to confirm',
      confirm: 'Delete everything',
      done: 'All data deleted',
      failed: 'Could not delete your data',
      failedHint: 'Your journal is as it was. Try again.',
      imagesRemain: 'Your journal is deleted, but some card images remain. Delete all data again to remove them.',
    },
    aboutSection: 'About Manam',
  },
  tr: {
    language: {
      title: 'Dil',
      restart: 'Arapçaya ya da Arapçadan geçerken uygulama yeniden başlar. Taslaklarınız korunur.',
    },
    reminder: {
      section: 'Hatırlatıcı',
      title: 'Sabah hatırlatıcısı',
      hint: 'Rüyanızı unutmadan yazın',
      time: 'Hatırlatma saati',
      daily: 'Her gün, saat {{time}}',
      denied: 'Manam için bildirimler kapalı. Telefon ayarlarından izin verip hatırlatıcıyı yeniden açın.',
      openSystemSettings: 'Telefon ayarlarını aç',
      exactAlarm: 'Bildirim geç gelirse telefon ayarlarından Manam’a “Alarmlar ve hatırlatıcılar” iznini verin.',
    },
    notification: { title: 'Rüya gördünüz mü?', body: 'Hâlâ aklınızdayken yazın.' },
    privacy: {
      section: 'Verileriniz',
      title: 'Yalnızca bu telefonda',
      message:
        'Manam’da hesap da reklam da yoktur. Yazdıklarınız hiçbir yere gönderilmez, günlüğünüz buluta yedeklenmez.',
      warning: 'Uygulamayı kaldırır ya da telefonunuzu kaybederseniz günlüğünüz de kaybolur ve geri getirilemez.',
    },
    deleteAll: {
      title: 'Tüm verileri sil',
      hint: 'Günlük, taslaklar ve ayarlar',
      question: 'Tüm veriler silinsin mi?',
      warning:
        'Bütün rüyalar, istihareler, notlar ve taslaklar, ayarlarınız ve hatırlatıcınızla birlikte silinecek. Bu işlem geri alınamaz.',
      confirmWord: 'SİL',
      inputLabel: 'Onay için “{{word}}” yazın',
      confirm: 'Her şeyi sil',
      done: 'Tüm veriler silindi',
      failed: 'Veriler silinemedi',
      failedHint: 'Günlüğünüz olduğu gibi duruyor. Tekrar deneyin.',
      imagesRemain: 'Günlüğünüz silindi ama bazı kart görselleri kaldı. Kaldırmak için tüm verileri yeniden silin.',
    },
    aboutSection: 'Manam hakkında',
  },
  az: {
    language: {
      title: 'Dil',
      restart: 'Ərəb dilinə və ya ərəb dilindən keçəndə tətbiq yenidən açılır. Qaralamalarınız itmir.',
    },
    reminder: {
      section: 'Xatırlatma',
      title: 'Səhər xatırlatması',
      hint: 'Yuxunuzu yaddan çıxmamış yazın',
      time: 'Xatırlatma vaxtı',
      daily: 'Hər gün, saat {{time}}',
      denied:
        'Manam üçün bildirişlər söndürülüb. Telefonun ayarlarında icazə verin, sonra xatırlatmanı yenidən aktiv edin.',
      openSystemSettings: 'Telefonun ayarlarını aç',
      exactAlarm: 'Bildiriş gecikirsə, telefonun ayarlarında Manama siqnal və xatırlatma qurmaq icazəsi verin.',
    },
    notification: { title: 'Yuxu görmüsünüz?', body: 'Nə qədər ki yadınızdadır, yazın.' },
    privacy: {
      section: 'Məlumatlarınız',
      title: 'Yalnız bu telefonda',
      message:
        'Manamda nə hesab var, nə də reklam. Yazdıqlarınız heç yerə göndərilmir, gündəliyinizin buludda ehtiyat nüsxəsi saxlanmır.',
      warning: 'Tətbiqi silsəniz və ya telefonu itirsəniz, gündəliyiniz də itəcək və onu bərpa etmək mümkün olmayacaq.',
    },
    deleteAll: {
      title: 'Bütün məlumatları sil',
      hint: 'Gündəlik, qaralamalar və ayarlar',
      question: 'Bütün məlumatlar silinsin?',
      warning:
        'Bütün yuxular, istixarələr, qeydlər və qaralamalar, eləcə də ayarlar və xatırlatma silinəcək. Onları geri qaytarmaq olmayacaq.',
      confirmWord: 'SİL',
      inputLabel: 'Təsdiq üçün “{{word}}” yazın',
      confirm: 'Hamısını sil',
      done: 'Bütün məlumatlar silindi',
      failed: 'Məlumatları silmək olmadı',
      failedHint: 'Gündəliyiniz olduğu kimi qalıb. Yenidən cəhd edin.',
      imagesRemain: 'Gündəliyiniz silindi, amma bəzi kart şəkilləri qaldı. “Bütün məlumatları sil” əmrini təkrarlayın.',
    },
    aboutSection: 'Manam haqqında',
  },
  ar: {
    language: { title: 'اللغة', restart: 'يُعاد تشغيل التطبيق عند التبديل إلى العربية أو منها، وتبقى مسوداتك محفوظة.' },
    reminder: {
      section: 'التذكير',
      title: 'تذكير الصباح',
      hint: 'دوّن رؤياك قبل أن تنساها',
      time: 'وقت التذكير',
      daily: 'كل يوم عند الساعة {{time}}',
      denied: 'إشعارات «منام» متوقفة. اسمح بها من إعدادات هاتفك، ثم فعّل التذكير من جديد.',
      openSystemSettings: 'فتح إعدادات الهاتف',
      exactAlarm: 'إن تأخر التذكير فامنح «منام» إذن «المنبّهات والتذكيرات» من إعدادات هاتفك.',
    },
    notification: { title: 'هل رأيت رؤيا؟', body: 'دوّنها ما دمت تذكرها.' },
    privacy: {
      section: 'بياناتك',
      title: 'على هاتفك فقط',
      message:
        'لا حساب في «منام» ولا إعلانات. لا يُرسَل ما تكتبه إلى أي جهة، ولا تدخل يومياتك في النسخ الاحتياطي السحابي.',
      warning: 'إذا أزلت التطبيق أو فقدت هاتفك ضاعت يومياتك، ولا سبيل إلى استعادتها.',
    },
    deleteAll: {
      title: 'حذف جميع البيانات',
      hint: 'اليوميات والمسودات والإعدادات',
      question: 'حذف جميع البيانات؟',
      warning: 'ستُمحى كل الرؤى والاستخارات والخواطر والمسودات، ومعها إعداداتك والتذكير. لا يمكن التراجع عن ذلك.',
      confirmWord: 'حذف',
      inputLabel: 'اكتب «{{word}}» للتأكيد',
      confirm: 'احذف كل شيء',
      done: 'حُذفت جميع البيانات',
      failed: 'تعذّر حذف البيانات',
      failedHint: 'يومياتك باقية كما هي. أعد المحاولة.',
      imagesRemain: 'حُذفت يومياتك، وبقيت بعض صور البطاقات. أعد حذف جميع البيانات لإزالتها.',
    },
    aboutSection: 'عن «منام»',
  },
});
