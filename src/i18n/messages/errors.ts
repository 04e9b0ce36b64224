import { defineMessages } from '../defineMessages';

/** One sentence per error code of the API. */
export const errors = defineMessages({
  en: {
    offline: 'This needs a connection. Check yours and try again.',
    unknown: 'Something went wrong. Please try again.',
    invalid_request: 'Something there isn’t right. Check it and try again.',
    unauthenticated: 'You’ve been signed out. Please sign in again.',
    forbidden: 'Your seat on this album doesn’t allow that.',
    not_found: 'That isn’t available any more.',
    body_too_large: 'That’s too much to send at once.',
    rate_limited_one: 'Too many tries. Try again in {{count}} minute.',
    rate_limited_other: 'Too many tries. Try again in {{count}} minutes.',
    internal_error: 'Something went wrong on our side. Please try again.',
    service_unavailable: 'Lapful is briefly unavailable. Try again in a moment.',

    invalid_code: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code has expired. Send yourself a new one.',
    account_suspended:
      'Your account is suspended. You can still view, export and delete your albums.',
    account_not_found: 'There’s no account for this email yet.',
    email_locked_one: 'Too many wrong codes. Try again in {{count}} minute.',
    email_locked_other: 'Too many wrong codes. Try again in {{count}} minutes.',
    mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
    invalid_passkey: 'We couldn’t check that passkey. Please try again.',
    passkey_not_found: 'That passkey no longer belongs to an account. Use an email code instead.',

    pet_limit_reached: 'Your plan has no room for another pet.',
    read_only: 'This is read-only for now.',
    album_closed: 'This album isn’t available right now.',

    palette_not_in_plan: 'That colour needs the paid plan.',
    gallery_limit_reached: 'An album holds up to 50 galleries.',

    seat_limit_reached: 'All your seats at that level are taken.',
    held_seat_limit_reached: 'You’ve joined as many albums as your plan allows.',
    seat_revoked: 'This album is no longer shared with you.',
    seat_ended: 'That seat has already ended.',
    invite_not_found: 'We can’t find that invite. Check the code and try again.',
    invite_used: 'That invite has already been used or withdrawn.',
    own_invite: 'This invite is for your own pet. Send it to the person you’re inviting.',
    already_holder: 'You already have a seat on this album.',
    invite_expired: 'That invite has expired. Ask for a new one.',
    photo_not_pending: 'That photo is no longer waiting for review.',
    already_reported: 'You’ve already reported this photo. See My reports in Settings.',

    media_type_not_in_plan: 'Video and live photos need the paid plan',
    url_expired: 'That link has expired. Please try again.',
    duplicate_photo: 'Already in this album',
    quota_exceeded: 'Your album is full. Free up space or upgrade.',
    file_too_large: 'That file is too large. The limit is 50 MB for a photo and 2 GB for a video.',
    unsupported_media_type: 'That isn’t a photo or video that Lapful can show.',
    pending_limit_reached:
      'You have 100 photos waiting for approval. Add more once they’re reviewed.',
    upload_expired: 'That upload took too long. Please try again.',
    too_many_pixels: 'That photo’s resolution is too high. Try a smaller copy.',
    range_not_satisfiable: 'That file couldn’t be loaded. Please try again.',
    invalid_media: 'That file is damaged or incomplete.',

    subscription_in_use:
      'This subscription is on another Lapful account. Tap Restore to move it here.',
    invalid_receipt: 'The store didn’t confirm that purchase. Try Restore, or contact support.',
    store_not_configured: 'Lapful can’t confirm purchases from this store right now.',
  },
  es: {
    offline: 'Hace falta conexión. Compruébala y vuelve a intentarlo.',
    unknown: 'Algo ha salido mal. Vuelve a intentarlo.',
    invalid_request: 'Hay algo que no está bien. Revísalo y vuelve a intentarlo.',
    unauthenticated: 'Tu sesión se ha cerrado. Vuelve a iniciar sesión.',
    forbidden: 'Tu plaza en este álbum no lo permite.',
    not_found: 'Eso ya no está disponible.',
    body_too_large: 'Es demasiado para enviarlo de una vez.',
    rate_limited_one: 'Demasiados intentos. Vuelve a probar en {{count}} minuto.',
    rate_limited_other: 'Demasiados intentos. Vuelve a probar en {{count}} minutos.',
    internal_error: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
    service_unavailable: 'Lapful no está disponible ahora. Vuelve a intentarlo en un momento.',

    invalid_code: 'Ese código no es correcto. Revísalo y vuelve a intentarlo.',
    code_expired: 'Ese código ha caducado. Pide uno nuevo.',
    account_suspended:
      'Tu cuenta está suspendida. Aún puedes ver, exportar y eliminar tus álbumes.',
    account_not_found: 'Todavía no hay una cuenta con este correo.',
    email_locked_one: 'Demasiados códigos incorrectos. Vuelve a probar en {{count}} minuto.',
    email_locked_other: 'Demasiados códigos incorrectos. Vuelve a probar en {{count}} minutos.',
    mail_unavailable: 'No hemos podido enviar el correo. Vuelve a intentarlo en un momento.',
    invalid_passkey: 'No hemos podido comprobar esa llave de acceso. Vuelve a intentarlo.',
    passkey_not_found: 'Esa llave de acceso ya no es de ninguna cuenta. Usa un código por correo.',

    pet_limit_reached: 'Tu plan no tiene sitio para otra mascota.',
    read_only: 'Por ahora es de solo lectura.',
    album_closed: 'Este álbum no está disponible ahora.',

    palette_not_in_plan: 'Ese color requiere el plan de pago.',
    gallery_limit_reached: 'Un álbum admite hasta 50 galerías.',

    seat_limit_reached: 'Todas tus plazas de ese nivel están ocupadas.',
    held_seat_limit_reached: 'Ya estás en todos los álbumes que permite tu plan.',
    seat_revoked: 'Este álbum ya no se comparte contigo.',
    seat_ended: 'Esa plaza ya no está activa.',
    invite_not_found: 'No encontramos esa invitación. Revisa el código y vuelve a intentarlo.',
    invite_used: 'Esa invitación ya se ha usado o se ha retirado.',
    own_invite: 'Esta invitación es de tu propia mascota. Envíasela a quien quieras invitar.',
    already_holder: 'Ya tienes una plaza en este álbum.',
    invite_expired: 'Esa invitación ha caducado. Pide una nueva.',
    photo_not_pending: 'Esa foto ya no está pendiente de revisión.',
    already_reported: 'Ya has denunciado esta foto. Consulta Mis denuncias en Ajustes.',

    media_type_not_in_plan: 'Los vídeos y las Live Photos requieren el plan de pago',
    url_expired: 'Ese enlace ha caducado. Vuelve a intentarlo.',
    duplicate_photo: 'Ya está en este álbum',
    quota_exceeded: 'Tu álbum está lleno. Libera espacio o mejora tu plan.',
    file_too_large:
      'Ese archivo es demasiado grande. El máximo es 50 MB por foto y 2 GB por vídeo.',
    unsupported_media_type: 'No es una foto ni un vídeo que Lapful pueda mostrar.',
    pending_limit_reached:
      'Tienes 100 fotos pendientes de aprobación. Podrás añadir más cuando se revisen.',
    upload_expired: 'La subida ha tardado demasiado. Vuelve a intentarlo.',
    too_many_pixels: 'Esa foto tiene demasiada resolución. Prueba con una copia más pequeña.',
    range_not_satisfiable: 'No se ha podido cargar ese archivo. Vuelve a intentarlo.',
    invalid_media: 'Ese archivo está dañado o incompleto.',

    subscription_in_use:
      'Esta suscripción está en otra cuenta de Lapful. Toca Restaurar para traerla aquí.',
    invalid_receipt:
      'La tienda no ha confirmado esa compra. Prueba con Restaurar o escribe a soporte.',
    store_not_configured: 'Ahora mismo Lapful no puede confirmar compras de esta tienda.',
  },
});
