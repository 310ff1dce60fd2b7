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
    bodyPlaceholder: 'Bir düşünce, bir dua, şükredilecek bir şey…',
  },
  az: {
    newTitle: 'Yeni qeyd',
    editTitle: 'Qeydə düzəliş',
    title: 'Başlıq',
    titlePlaceholder: 'İstəyə bağlı',
    body: 'Qeydiniz',
    bodyPlaceholder: 'Bir fikir, bir dua, şükür etməli bir şey…',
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
