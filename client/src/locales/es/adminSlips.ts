import type { adminSlips as english } from '../en/adminSlips';

export const adminSlips: typeof english = {
  title: 'Fichas de registro',
  heading: 'Imprime una ficha por estudiante',
  message: 'Trae los códigos que el estudiante y sus padres necesitan para registrarse.',
  grade: 'Grado',
  allGrades: 'Todos los grados',
  unclaimedOnly: 'Solo estudiantes que aún no se registran',
  language: 'Idioma de las fichas',
  privacyNotice:
    'Entrega cada ficha solo a su estudiante. Cada PDF trae códigos nuevos; las fichas que ya imprimiste siguen funcionando.',
  submit: 'Crear PDF',
};
