import { defineCatalogue } from '../defineCatalogue';

export const notes = defineCatalogue({
  en: {
    newTitle: 'New note',
    editTitle: 'Edit note',
    title: 'Title',
    titlePlaceholder: 'Optional',
    body: 'Your note',
    bodyPlaceholder: 'A thought, a prayer, something to be thankful for…',
  },
  tr: {
    newTitle: 'Yeni not',
    editTitle: 'Notu düzenle',
    title: 'Başlık',
    titlePlaceholder: 'İsteğe bağlı',
    body: 'Notunuz',
    bodyPlaceholder: 'Bir düşünce, bir dua, şükrettiğiniz bir nimet…',
  },
  az: {
    newTitle: 'Yeni qeyd',
    editTitle: 'Qeydə düzəliş',
    title: 'Başlıq',
    titlePlaceholder: 'İstəyə görə',
    body: 'Qeydiniz',
    bodyPlaceholder: 'Bir fikir, bir dua, şükür etdiyiniz bir nemət…',
  },
  ar: {
    newTitle: 'خاطرة جديدة',
    editTitle: 'تعديل الخاطرة',
    title: 'العنوان',
    titlePlaceholder: 'اختياري',
    body: 'خاطرتك',
    bodyPlaceholder: 'فكرة، أو دعاء، أو نعمة تشكر الله عليها…',
  },
});
